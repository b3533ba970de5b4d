import { expect, test } from 'vitest';
import { organisations } from '../../db/schema';
import { PASSWORD } from '../../testing';
import { adminDesk } from '../../testing/admin';
import { createOrganisation, recoverAccount } from './organisation';

const desk = adminDesk();

test('a new organisation is empty but for its administrator, whose email has to be free', async () => {
  const { db } = desk.server.ctx;
  const admin = { name: 'Administrator', email: 'first@brand.example', password: PASSWORD };
  await createOrganisation(db, 'Brand', admin);
  const { user } = (await desk.server.call(null, 'POST /auth/login', admin)).json();
  expect(user).toMatchObject({ role: 'admin', orgName: 'Brand', demo: false });
  const { counts } = (await desk.server.call(user, 'GET /admin/overview')).json();
  expect(Object.values(counts)).toEqual([0, 0, 0, 0, 0, 0]);

  const before = await db.$count(organisations);
  await expect(createOrganisation(db, 'Again', admin)).rejects.toThrow('already has an account');
  expect(await db.$count(organisations)).toBe(before);
});

test('a recovered account takes only the new password, and its sign-ins end', async () => {
  const { call, ctx } = desk.server;
  const admin = { name: 'Administrator', email: 'sole@brand.example', password: PASSWORD };
  await createOrganisation(ctx.db, 'Sole', admin);
  const { refreshToken } = (await call(null, 'POST /auth/login', admin)).json();

  const password = 'a new long password';
  await recoverAccount(ctx.db, admin.email, password);
  expect((await call(null, 'POST /auth/refresh', { refreshToken })).statusCode).toBe(401);
  expect((await call(null, 'POST /auth/login', admin)).statusCode).toBe(401);
  expect((await call(null, 'POST /auth/login', { ...admin, password })).statusCode).toBe(200);
  await expect(recoverAccount(ctx.db, 'no@brand.example', password)).rejects.toThrow('no account');
});
