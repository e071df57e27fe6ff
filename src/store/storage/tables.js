import * as v from 'valibot';
import { INITIAL_ENTITLEMENT } from '../../rules/entitlement';
import { INITIAL_SETTINGS } from '../../rules/settings';
import { INITIAL_TIMER } from '../../rules/timer';
import { defineHistoryTable } from './historyTable';
import * as schemas from './schemas';
import { defineValueTable } from './valueTable';

/** Every table, by its storage key. */
export const TABLES = {
  timer: defineValueTable(schemas.timerSchema, INITIAL_TIMER),
  settings: defineValueTable(schemas.settingsSchema, INITIAL_SETTINGS),
  entitlement: defineValueTable(schemas.entitlementSchema, INITIAL_ENTITLEMENT),
  tags: defineValueTable(v.array(schemas.tagSchema), []),
  habits: defineValueTable(v.array(schemas.habitSchema), []),
  sessions: defineHistoryTable(schemas.sessionSchema),
  habitChecks: defineHistoryTable(schemas.habitCheckSchema),
  insights: defineHistoryTable(schemas.insightSchema),
};
