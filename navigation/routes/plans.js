import { MyPlansScreen } from '../../views/plans/MyPlansScreen';
import { PlanFormScreen } from '../../views/plans/PlanFormScreen';
import { PlanScreen } from '../../views/plans/PlanScreen';

export const planRoutes = [
  { name: 'Plan', component: PlanScreen, path: 'plans/:planId' },
  { name: 'PlanForm', component: PlanFormScreen },
  { name: 'MyPlans', component: MyPlansScreen, path: 'my-plans', gates: ['open', 'paywall', 'suspended'] },
];
