export { describeError } from './describeError';
export {
  describeMonthlyRate,
  describeRelativeDate,
  describeTenure,
} from './describeTerms';
export { joinDetails, joinSentences } from './joinText';
