export const SERVER =
  process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:3000';

const PANEL_SERVER = SERVER.replace(/\d+$/, port => String(Number(port) + 1));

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

async function list<Item>(path: string): Promise<Item[]> {
  return (await fetch(PANEL_SERVER + path)).json();
}

export function fetchMail(): Promise<CaughtMail[]> {
  return list('/mail');
}

export function fetchDemoUsers(): Promise<DemoUser[]> {
  return list('/demo-users');
}
