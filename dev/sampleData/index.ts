export { claimDatabase } from './claimDatabase';
export { SAMPLE_PROFILE } from './sampleProfile';
export { seedSampleData, submitSampleApplication } from './seed';
export { ARREARS_EMAIL, ESTABLISHED_EMAIL, TEST_LOGINS } from './testLogins';
