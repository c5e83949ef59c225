import type { components } from './generated/schema';

/** Every schema of server/openapi.json. A name that ends in `Input` is a request body. */
export type Schemas = components['schemas'];

export type Changes = Schemas['Changes'];
export type Department = Schemas['Department'];
export type Member = Schemas['Member'];
export type Message = Schemas['Message'];
export type Mutation = Schemas['MutationInput'];
export type MutationResult = Schemas['MutationResult'];
export type Notification = Schemas['Notification'];
export type Organization = Schemas['Organization'];
export type Profile = Schemas['Profile'];
export type Purpose = Schemas['Purpose'];
export type Subscription = Schemas['Subscription'];
export type TokenPair = Schemas['TokenPair'];
export type Visit = Schemas['Visit'];
export type VisitEvent = Schemas['VisitEvent'];
export type VisitorType = Schemas['VisitorType'];
