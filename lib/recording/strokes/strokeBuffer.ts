import {
  type Counters,
  MAX_SAMPLE_STEP,
  type StrokeDataPacket,
} from '@/lib/recording/samples/statusSample';
import type { StrokePacket } from '@/types/monitorPackets';

const MAX_STROKE_PACKET_COUNT = 100;

/** A stroke packet with the power and force packets that followed it. */
interface BufferedStroke {
  stroke: StrokePacket;
  packets: StrokeDataPacket[];
}

/** Holds stroke packets until a status sample shows which workout and interval they belong to. */
export class StrokeBuffer {
  readonly strokes: BufferedStroke[] = [];

  addPacket(packet: StrokeDataPacket): void {
    if (packet.kind === 'stroke') this.strokes.push({ stroke: packet, packets: [] });
    if (this.strokes.length > MAX_STROKE_PACKET_COUNT) this.strokes.shift();
    this.strokes[this.strokes.length - 1]?.packets.push(packet);
  }

  /** Call when an interval began during a silence, which leaves the strokes' interval unknown. */
  clear(): void {
    this.strokes.length = 0;
  }

  /** Empties the buffer. A stroke far beyond `counters` predates their reset and is dropped. */
  takePackets(
    counters: Counters,
    isAccepted: (stroke: StrokePacket) => boolean,
  ): StrokeDataPacket[] {
    const maxDistanceM = counters.distanceM + MAX_SAMPLE_STEP.distanceM;
    return this.strokes
      .splice(0)
      .filter(({ stroke }) => stroke.distanceM <= maxDistanceM && isAccepted(stroke))
      .flatMap(({ packets }) => packets);
  }
}
