export { describeError } from './describeError';
export { describeRelativeDate, describeTenure } from './describeTerms';
