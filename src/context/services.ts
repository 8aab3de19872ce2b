import { createContext } from 'react';

import type { Repository } from '@/services/database/repository';
import type { Environment } from '@/services/environment';

import { useRequired } from './required';

interface Services extends Omit<Environment, 'openRepository'> {
  repository: Repository;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequired(ServicesContext);
}
