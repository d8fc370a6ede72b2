export { CostRows } from './components/CostRows';
export { ExpandableSchedule } from './components/ExpandableSchedule';
export { PricingRows } from './components/PricingRows';
export { RateCapNotice } from './components/RateCapNotice';
export { ScheduleChart } from './components/ScheduleChart';
export { WeeksNotice } from './components/WeeksNotice';
