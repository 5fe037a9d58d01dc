import { z } from 'zod';

import { company, membership } from '../entities/account';
import { emailAddress, id, instant, requiredText } from '../fields';

import { done, type Endpoint } from './endpoint';

/** What one person may do in an account, and where. */
export const grant = z.object({
  role: membership.shape.role,
  propertyIds: z.array(id).min(1, 'Choose at least one property').max(1000),
});
export const newInvitation = grant.extend({ email: emailAddress });
export const companyInput = z.object({
  name: requiredText("Enter the company's name"),
});

const person = grant.extend({
  userId: id,
  name: z.string(),
  email: z.string(),
});
const sentInvitation = newInvitation.extend({ id, expiresAt: instant });
const receivedInvitation = z.object({
  id,
  role: grant.shape.role,
  from: z.string(),
  /** The company that an employee would join. */
  companyName: z.string().nullable().default(null),
  propertyNames: z.array(z.string()),
});

export type Grant = z.infer<typeof grant>;
export type Person = z.infer<typeof person>;
export type SentInvitation = z.infer<typeof sentInvitation>;
export type ReceivedInvitation = z.infer<typeof receivedInvitation>;

const byId = z.object({ id });

export const listPeople = {
  method: 'GET',
  path: '/api/sharing/people',
  summary: "List who shares the user's properties, and who is invited to",
  response: z.object({
    company: company.nullable(),
    people: z.array(person),
    invitations: z.array(sentInvitation),
  }),
} satisfies Endpoint;

export const changePerson = {
  method: 'PUT',
  path: '/api/sharing/people/:id',
  summary: "Set a person's role and properties",
  params: byId,
  body: grant,
  response: done,
} satisfies Endpoint;

export const removePerson = {
  method: 'DELETE',
  path: '/api/sharing/people/:id',
  summary: "Remove a person from all of the user's properties",
  params: byId,
  response: done,
} satisfies Endpoint;

export const leaveAccount = {
  method: 'DELETE',
  path: '/api/sharing/owners/:id',
  summary: "Leave all of one owner's properties",
  params: byId,
  response: done,
} satisfies Endpoint;

export const nameCompany = {
  method: 'PUT',
  path: '/api/sharing/company',
  summary: "Create or rename the user's company",
  body: companyInput,
  response: done,
} satisfies Endpoint;

export const sendInvitation = {
  method: 'POST',
  path: '/api/sharing/invitations',
  summary:
    'Invite someone by e-mail, in place of any earlier invitation to that address',
  body: newInvitation,
  response: z.object({ sentTo: z.enum(['email', 'console']) }),
} satisfies Endpoint;

export const listInvitations = {
  method: 'GET',
  path: '/api/sharing/invitations',
  summary: "List the open invitations to the user's address",
  response: z.object({ invitations: z.array(receivedInvitation) }),
} satisfies Endpoint;

export const acceptInvitation = {
  method: 'POST',
  path: '/api/sharing/invitations/:id/accept',
  summary: "Accept an invitation to the user's address",
  params: byId,
  response: done,
} satisfies Endpoint;

export const dropInvitation = {
  method: 'DELETE',
  path: '/api/sharing/invitations/:id',
  summary: 'Withdraw or decline an invitation',
  params: byId,
  response: done,
} satisfies Endpoint;
