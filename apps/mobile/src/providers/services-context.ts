import type { Services } from '@/services/services';
import { createContext, use } from 'react';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return use(ServicesContext)!;
}
