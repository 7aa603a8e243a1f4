import { deleteApp, getApps } from 'firebase-admin/app';
import { closeClients } from '../nodeClients';
import { resetData } from './resetData';

beforeAll(resetData);

afterAll(async () => {
  await closeClients();
  await Promise.all(getApps().map(deleteApp));
});
