export { buildSampleLoans } from '../sampleData/sampleLoans';
export { InMemoryApi } from './InMemoryApi';
