import * as deployedFunctions from '@/functions/src';
import { FEATURES } from '@/functions/src/features';
import { getErasureStatusContract } from '@/domain/privacy/erasure-status';
import { callFunction } from '@/tests/support/call-function';

const endpoints = Object.values(deployedFunctions).map((deployedFunction) => deployedFunction.__endpoint);

it('deploys at most 18 functions', () => {
  expect(endpoints.length).toBeLessThanOrEqual(18);
});

it('serves every callable from three functions', () => {
  expect(endpoints.filter(({ callableTrigger }) => callableTrigger)).toHaveLength(3);
});

it('gives no function more than 10 instances', () => {
  expect(Math.max(...endpoints.map(({ maxInstances }) => Number(maxInstances)))).toBeLessThanOrEqual(10);
});

it('takes the warm instance count from a parameter', () => {
  expect(deployedFunctions.interactive.__endpoint.minInstances).toMatchObject({
    name: 'WARM_INSTANCE_COUNT',
  });
});

it('has one handler for each contract name', () => {
  const names = FEATURES.flatMap(({ callables = [] }) => callables.map(({ contract }) => contract.name));

  expect(names).toEqual([...new Set(names)]);
});

it('answers unimplemented for a contract that the service does not have', async () => {
  const call = callFunction(null, { ...getErasureStatusContract, service: 'interactive' }, { memberId: 'a' });

  await expect(call).rejects.toMatchObject({ code: 'functions/unimplemented' });
});
