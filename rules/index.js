export { brusselsDate } from './calendar.js';
export { MESSAGES } from './languages.js';
export { complianceBand, complianceLevel } from './level.js';
export { actionPlan, assessPortfolio } from './next-step/assess-portfolio.js';
export { describeNextStep, describeStep } from './next-step/describe.js';
export { describeItem } from './next-step/describe-item.js';
export { groupedPlan } from './next-step/group-plan.js';
export { RULES_VERSION } from './next-step/ruleset.js';
export { createWording } from './next-step/wording.js';
