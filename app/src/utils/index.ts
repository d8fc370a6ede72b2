export { describeError } from './describeError';
export { describeRelativeDate, describeTenure } from './describeTerms';
export { joinDetails, joinSentences } from './joinText';
