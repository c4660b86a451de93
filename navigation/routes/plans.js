import { MyPlansScreen } from '../../views/plans/MyPlansScreen';
import { PlanFormScreen } from '../../views/plans/PlanFormScreen';
import { PlanScreen } from '../../views/plans/PlanScreen';

export const planRoutes = [
  { name: 'Plan', getComponent: () => PlanScreen, path: 'plans/:planId' },
  { name: 'PlanForm', getComponent: () => PlanFormScreen },
  { name: 'MyPlans', getComponent: () => MyPlansScreen, path: 'my-plans', gates: ['open', 'paywall', 'suspended'] },
];
