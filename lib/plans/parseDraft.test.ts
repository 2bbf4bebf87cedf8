import fc from 'fast-check';

import { applyPlanToDraft, createPlanDraft } from '@/lib/plans/draft';
import { parsePlanDraft } from '@/lib/plans/parseDraft';
import { planArbitrary } from '@/tests/fixtures/plans';

const DRAFT = createPlanDraft(null);

test('repeats an interval, with no rest after the last', () => {
  const plan = parsePlanDraft({ ...DRAFT, type: 'intervals', intervalCount: '3' });

  expect(plan.intervals.map(({ restDurationS }) => restDurationS)).toEqual([60, 60, 0]);
});

test('returns no plan while a visible field is invalid', () => {
  expect(parsePlanDraft({ ...DRAFT, pace: { isEnabled: true, text: '9:00' } })).toBeUndefined();
});

test('ignores an invalid field that is hidden', () => {
  expect(parsePlanDraft({ ...DRAFT, time: '', pace: { isEnabled: false, text: '' } })).toEqual({
    type: 'distance',
    targetValue: 2000,
    targetPace: null,
  });
});

test('loads equal intervals as a count', () => {
  const plan = parsePlanDraft({ ...DRAFT, type: 'intervals', intervalCount: '8' });

  expect(applyPlanToDraft(DRAFT, plan)).toMatchObject({ isMixed: false, intervalCount: '8' });
});

test('returns any plan that was loaded, whatever the draft held before', () => {
  fc.assert(
    fc.property(planArbitrary, planArbitrary, (previousPlan, plan) => {
      expect(parsePlanDraft([previousPlan, plan].reduce(applyPlanToDraft, DRAFT))).toEqual(plan);
    }),
  );
});
