import { createStore } from 'zustand';

/** Carries the address from Sign in to the next form. A route's parameter would show in the URL. */
export const typedEmail = createStore(() => '');
