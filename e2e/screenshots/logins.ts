import { getLoginIdentifier } from '../../dev/testLogins';
import type { Session } from '../../src/stores/sessionStore';
import { ApiClient, createSession } from '../support/ApiClient';
import type { ListClients } from '../support/routeCatalog';
import { DEMO_TIME, type Servers } from '../support/servers';

import type { Account } from './scenarios/definitions';

/** The servers' clocks stop a minute later, where each page's clock starts. */
export const CAPTURE_TIME = DEMO_TIME;

export interface Login {
  servers: Servers;
  session?: Session;
  api: ApiClient;
  listClients: ListClients;
}

export type Logins = Record<Account, Login>;

async function createUserClient({ apiUrl }: Servers, user: object) {
  const { id, authId } = (await new ApiClient(apiUrl).post('/dev/users', user)).user;
  return { id: id as string, identifier: authId as string, api: new ApiClient(apiUrl, authId) };
}

async function signIn(
  servers: Servers,
  identifier: string,
  listClients: ListClients,
): Promise<Login> {
  const session = await createSession(servers.apiUrl, identifier);
  return { servers, session, api: new ApiClient(servers.apiUrl, identifier), listClients };
}

/** The demo data has no given dose at CAPTURE_TIME, and one is needed to show its undo. */
async function recordFirstDose(api: ApiClient): Promise<void> {
  const [{ bookingId, scheduleId, date, time }] = (await api.get('/staff/doses')).items;
  await api.post(`/bookings/${bookingId}/doses`, { scheduleId, date, time });
}

async function createDemoLogins(servers: Servers) {
  const [guardian, admin] = [getLoginIdentifier('guardian'), getLoginIdentifier('admin')];
  const listClients = {
    guardian: new ApiClient(servers.apiUrl, guardian),
    admin: new ApiClient(servers.apiUrl, admin),
  };
  await recordFirstDose(listClients.admin);
  const unnamed = await signIn(servers, 'unnamed@example.com', listClients);
  await unnamed.api.post('/me/consents', { types: ['terms', 'privacy', 'age'] });
  return {
    none: { servers, api: new ApiClient(servers.apiUrl), listClients },
    new: await signIn(servers, 'new@example.com', listClients),
    unnamed,
    guardian: await signIn(servers, guardian, listClients),
    admin: await signIn(servers, admin, listClients),
  };
}

async function createEmptyLogins(servers: Servers) {
  const guardian = await createUserClient(servers, { displayName: '하늘' });
  const owner = await createUserClient(servers, { displayName: '지우' });
  const admin = await createUserClient(servers, { displayName: '수진', role: 'admin' });
  const dog = { name: '보리', weightKg: 8.2, breed: 'mixed', sex: 'female', neutered: true };
  await owner.api.post('/dogs', dog);
  await owner.api.put(`/me/blocked-users/${guardian.id}`);
  const listClients = { guardian: owner.api, admin: admin.api };
  return {
    emptyGuardian: await signIn(servers, guardian.identifier, listClients),
    emptyOwner: await signIn(servers, owner.identifier, listClients),
    emptyAdmin: await signIn(servers, admin.identifier, listClients),
  };
}

/** Signs every account in once. Its token stays valid, since the servers' clocks are frozen. */
export async function createLogins(demoServers: Servers, emptyServers: Servers): Promise<Logins> {
  return { ...(await createDemoLogins(demoServers)), ...(await createEmptyLogins(emptyServers)) };
}
