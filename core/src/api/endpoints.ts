import { z } from 'zod';
import { auditSchema } from '../model/audit';
import { captureSchema, newCaptureSchema, receiptSchema } from '../model/capture';
import { skuSchema, worklistSchema } from '../model/catalogue';
import { daySchema, idSchema } from '../model/fields';
import { userSchema } from '../model/organisation';
import { visitSchema } from '../model/visit';
import {
  auditPageSchema,
  correctionRequestSchema,
  filterChoicesSchema,
  historyQuerySchema,
  reviewQueueQuerySchema,
  reviewSchema,
} from './audits';
import { credentialsSchema, refreshRequestSchema, signInSchema } from './auth';
import { chatAnswerSchema, chatContextSchema, chatQuestionSchema, chatThreadSchema } from './chat';
import { dashboardQuerySchema, dashboardSchema } from './dashboard';

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  url: string;
  summary: string;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  response: z.ZodType;
}

const params = z.object({ id: idSchema });
const ok = z.object({ ok: z.literal(true) });

/** The app's calls that answer in JSON. The server's routes and the app's client both read this. */
export const endpoints = {
  health: {
    method: 'GET',
    url: '/health',
    summary: 'Whether the server can work',
    response: z.object({ status: z.literal('ok'), version: z.string() }),
  },
  login: {
    method: 'POST',
    url: '/auth/login',
    summary: 'Sign in',
    body: credentialsSchema,
    response: signInSchema,
  },
  refresh: {
    method: 'POST',
    url: '/auth/refresh',
    summary: 'Trade a refresh token for a new pair',
    body: refreshRequestSchema,
    response: signInSchema,
  },
  logout: {
    method: 'POST',
    url: '/auth/logout',
    summary: 'End a sign-in',
    body: refreshRequestSchema,
    response: ok,
  },
  me: { method: 'GET', url: '/me', summary: 'The signed-in user', response: userSchema },

  listVisits: {
    method: 'GET',
    url: '/visits',
    summary: "The caller's visits on a day, in order",
    query: z.object({ date: daySchema }),
    response: z.array(visitSchema),
  },
  getVisit: {
    method: 'GET',
    url: '/visits/:id',
    summary: 'One visit',
    params,
    response: visitSchema,
  },
  completeVisit: {
    method: 'POST',
    url: '/visits/:id/complete',
    summary: "Complete a visit and submit each task's latest audit; safe to repeat",
    params,
    response: visitSchema,
  },

  createCapture: {
    method: 'POST',
    url: '/captures',
    summary: 'Announce a capture; safe to repeat',
    body: newCaptureSchema,
    response: captureSchema,
  },
  uploadCaptureFile: {
    method: 'PUT',
    url: '/captures/:id/file',
    summary: "Upload a capture's file as the raw body; safe to repeat",
    params,
    response: receiptSchema,
  },

  listAudits: {
    method: 'GET',
    url: '/audits',
    summary: "The caller's audits, newest first",
    query: historyQuerySchema,
    response: auditPageSchema,
  },
  getAudit: {
    method: 'GET',
    url: '/audits/:id',
    summary: 'One audit; poll it while it is queued or analysing',
    params,
    response: auditSchema,
  },
  deleteAudit: {
    method: 'DELETE',
    url: '/audits/:id',
    summary: 'Delete an audit that is not yet submitted',
    params,
    response: ok,
  },
  retryAudit: {
    method: 'POST',
    url: '/audits/:id/retry',
    summary: 'Analyse a failed audit again',
    params,
    response: auditSchema,
  },
  submitAudit: {
    method: 'POST',
    url: '/audits/:id/submit',
    summary: 'Submit for review, now or when the analysis is done; safe to repeat',
    params,
    response: auditSchema,
  },
  correctAudit: {
    method: 'POST',
    url: '/audits/:id/corrections',
    summary: 'Rename, remove or add a box, and score again',
    params,
    body: correctionRequestSchema,
    response: auditSchema,
  },
  reviewAudit: {
    method: 'POST',
    url: '/audits/:id/review',
    summary: 'Approve, or reject with a reason',
    params,
    body: reviewSchema,
    response: auditSchema,
  },
  reviewQueue: {
    method: 'GET',
    url: '/review-queue',
    summary: "Submitted audits of the caller's distributors",
    query: reviewQueueQuerySchema,
    response: auditPageSchema,
  },
  filterChoices: {
    method: 'GET',
    url: '/filter-choices',
    summary: 'What the history and the review queue can be filtered by',
    response: filterChoicesSchema,
  },
  withdrawReference: {
    method: 'DELETE',
    url: '/references/:id',
    summary: 'Stop using a reference picture',
    params,
    response: ok,
  },

  searchSkus: {
    method: 'GET',
    url: '/skus',
    summary: 'Up to 50 SKUs that match a name, brand or code',
    query: z.object({ q: z.string().max(100).default('') }),
    response: z.array(skuSchema),
  },
  listWorklists: {
    method: 'GET',
    url: '/worklists',
    summary: 'Dataset worklists with their progress',
    response: z.array(worklistSchema),
  },
  readText: {
    method: 'POST',
    url: '/text-readings',
    summary: 'Read the text in a picture sent as the raw body',
    response: z.object({ text: z.string() }),
  },

  dashboard: {
    method: 'GET',
    url: '/dashboard',
    summary: "The compliance trend and this week's visit completion",
    query: dashboardQuerySchema,
    response: dashboardSchema,
  },
  chatThread: {
    method: 'GET',
    url: '/chat',
    summary: "The caller's thread about a context",
    query: chatContextSchema,
    response: chatThreadSchema,
  },
  chat: {
    method: 'POST',
    url: '/chat',
    summary: 'Ask the assistant',
    body: chatQuestionSchema,
    response: chatAnswerSchema,
  },

  sampleShelves: {
    method: 'GET',
    url: '/sample-shelves',
    summary: 'Drawn shelf photos to try; empty outside the demo organisation',
    query: z.object({ planogramId: idSchema }),
    response: z.array(z.object({ name: z.string(), url: z.string() })),
  },
} as const satisfies Record<string, Endpoint>;

export type Endpoints = typeof endpoints;
export type EndpointName = keyof Endpoints;
export type ResponseOf<Name extends EndpointName> = z.output<Endpoints[Name]['response']>;
export type RequestOf<Name extends EndpointName> = {
  [Part in keyof Endpoints[Name] & ('params' | 'query' | 'body')]: z.input<Endpoints[Name][Part]>;
};
