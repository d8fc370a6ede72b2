export { claimDatabase } from './claimDatabase';
export { SAMPLE_PROFILE } from './sampleProfile';
export {
  seedArrearsBorrower,
  seedEstablishedBorrower,
  seedSampleData,
  submitSampleApplication,
} from './seed';
export { TEST_LOGINS } from './testLogins';
