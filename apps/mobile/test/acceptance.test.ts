import { CHECKS, PHONE_CHECKS } from '../../../e2e/acceptance/checks';
import { phone, stage } from './phone-driver';

test.each(Object.entries({ ...CHECKS, ...PHONE_CHECKS }))('%s', (_name, check) => check(phone, stage));
