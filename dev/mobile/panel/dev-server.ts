import { serverAddress } from '@/services/server-address';

export interface CaughtMail {
  to: string;
  subject: string;
  text: string;
  at: string;
}

export interface DemoUser {
  label: string;
  email: string;
  password: string;
}

interface ModelState {
  timesOut: boolean;
}

async function call<Reply>(path: string, init?: RequestInit): Promise<Reply> {
  return (await fetch(`${serverAddress()}/dev/${path}`, init)).json();
}

export function fetchMail(): Promise<CaughtMail[]> {
  return call('mail');
}

export function fetchDemoUsers(): Promise<DemoUser[]> {
  return call('demo-users');
}

export function fetchModel(): Promise<ModelState> {
  return call('model');
}

export function setModel(state: ModelState): Promise<ModelState> {
  return call('model', {
    method: 'PUT',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(state)
  });
}
