import { createMachineFilter } from '@/lib/monitor/machineType';

const STATUS = { kind: 'status' };
const ROWER = { kind: 'paceStatus', machineType: 0 };
const SKI_ERG = { kind: 'paceStatus', machineType: 225 };

function filterPackets(isMachineVerified, packets) {
  const outputs = [];
  const addOutput = (output) => outputs.push(output);
  packets.forEach(
    createMachineFilter({
      isMachineVerified,
      onPacket: addOutput,
      onUnsupportedMachine: addOutput,
    }),
  );
  return outputs;
}

test('forwards the buffered first status once the machine type shows a rower', () => {
  expect(filterPackets(false, [STATUS, ROWER])).toEqual([STATUS, ROWER]);
});

test('forwards the statuses of a monitor that never sends its machine type', () => {
  expect(filterPackets(false, [STATUS, STATUS])).toEqual([STATUS, STATUS]);
});

test('drops a single packet with another machine type', () => {
  expect(filterPackets(true, [SKI_ERG, ROWER, SKI_ERG, ROWER])).toEqual([ROWER, ROWER]);
});

test('refuses a monitor that is moved to a SkiErg', () => {
  expect(filterPackets(true, [ROWER, SKI_ERG, SKI_ERG])).toEqual([ROWER, 'SkiErg']);
});
