import { MAX_PAGE_SIZE, recordEndpoints, type RecordKind } from '@shelf-audit/core';
import { chunk } from 'es-toolkit';
import type { DataProvider, GetListParams } from 'react-admin';
import { request } from './http';

const json = async (...args: Parameters<typeof request>) => (await request(...args)).json();
const callsOf = (resource: string) => recordEndpoints[resource as RecordKind];
const list = (resource: string, query: object) =>
  json({ method: 'GET', url: `/admin/${resource}` }, { query });

async function getList(resource: string, { filter, sort, pagination }: GetListParams) {
  const { items, total } = await list(resource, {
    ...filter,
    ...pagination,
    sort: sort?.field,
    order: sort?.order,
  });
  return { data: items, total };
}

const notOffered = () =>
  Promise.reject(new Error('Records are edited and archived one at a time.'));

export const dataProvider: DataProvider = {
  getList,
  getManyReference: (resource, { target, id, filter, ...rest }) =>
    getList(resource, { ...rest, filter: { ...filter, [target]: id } }),
  getOne: async (resource, { id }) => ({
    data: await json(callsOf(resource).get, { params: { id } }),
  }),
  async getMany(resource, { ids }) {
    const pages = chunk(ids, MAX_PAGE_SIZE).map((some) =>
      list(resource, { ids: some.join(), perPage: MAX_PAGE_SIZE }),
    );
    return { data: (await Promise.all(pages)).flatMap((page) => page.items) };
  },
  create: async (resource, { data }) => ({
    data: await json(callsOf(resource).create, { body: data }),
  }),
  // A moved visit comes back under a new id, which react-admin would refuse.
  update: async (resource, { id, data }) => ({
    data: { ...(await json(callsOf(resource).update, { params: { id }, body: data })), id },
  }),
  delete: notOffered,
  updateMany: notOffered,
  deleteMany: notOffered,
};
