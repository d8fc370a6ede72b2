import {
  toSingaporeDate,
  type IsoDate,
  type Lender,
  type Timestamp,
} from '@lunas/core';
import { createCipher, type Cipher } from './crypto/cipher';
import { getDatabase, type Database } from './db/connection';
import { buildLender } from './lender/lender';
import type { Services } from './services';
import type { Settings } from './settings';

/** What every route handler and job receives. */
export interface Context extends Services {
  db: Database;
  isInTransaction: boolean;
  cipher: Cipher;
  lender: Lender;
}

/** A context whose `db` is one connection with an open database transaction. */
export interface TxContext extends Context {
  isInTransaction: true;
}

export function createContext(settings: Settings, services: Services): Context {
  return {
    ...services,
    db: getDatabase(services.pool),
    isInTransaction: false,
    cipher: createCipher(settings.DATA_KEY),
    lender: buildLender(settings, services),
  };
}

export function getTimestamp({ clock }: Context): Timestamp {
  return clock().toISOString();
}

export function getToday({ clock }: Context): IsoDate {
  return toSingaporeDate(clock());
}
