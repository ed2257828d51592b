import { ACCOUNT_STOPS } from '@test/e2e/tour/account-stops';
import { PEOPLE_STOPS } from '@test/e2e/tour/people-stops';
import { TRAINING_STOPS } from '@test/e2e/tour/training-stops';

export const STOPS = [...TRAINING_STOPS, ...PEOPLE_STOPS, ...ACCOUNT_STOPS];
