import type { Averages } from '@/lib/analysis/timeline';
import type { Piece } from '@/lib/recording/piece/piece';
import { applySummary, type Summary } from '@/lib/recording/results/summary';
import { filterStrokeRate, type ResultPacket } from '@/lib/recording/samples/statusSample';
import type { SplitAveragesPacket, SplitPacket, SummaryPacket } from '@/types/monitorPackets';

/** The split and summary packets of one piece. */
export class ReportedResults {
  /** In order of arrival. */
  readonly splitPackets: SplitPacket[] = [];
  private readonly averagesBySplitNumber = new Map<number, SplitAveragesPacket>();
  packetCount = 0;
  private summary: Summary | null = null;
  private summaryIntervalIndex = 0;
  private wasLastSummaryAccepted = false;

  addPacket(packet: ResultPacket, piece: Piece): void {
    this.packetCount += 1;
    switch (packet.kind) {
      case 'split':
        if (packet.splitDurationS > 0) this.splitPackets.push(packet);
        break;
      case 'splitAverages':
        this.averagesBySplitNumber.set(packet.splitNumber, packet);
        break;
      case 'summary':
        this.addSummary(packet, piece);
        break;
      case 'summaryDetails':
        if (this.summary !== null && this.wasLastSummaryAccepted) this.summary.details = packet;
    }
  }

  /** A summary that arrived before the last interval of `piece` is not its own. */
  getSummary(piece: Piece): Summary | null {
    return piece.pastIntervals.length === this.summaryIntervalIndex ? this.summary : null;
  }

  /** The monitor's rate is exact, but it reports a split's last heart rate and knows no watch. */
  mergeAverages(splitNumber: number, sampled: Averages): Averages {
    const reported = this.averagesBySplitNumber.get(splitNumber);
    return {
      rate: filterStrokeRate(reported?.rate) ?? sampled.rate,
      hr: sampled.hr ?? reported?.hr ?? null,
    };
  }

  private addSummary(packet: SummaryPacket, piece: Piece): void {
    // The repeated summary comes without its details.
    const isRepeated = this.summary?.durationS === packet.durationS;
    const summary = { ...packet, details: isRepeated ? (this.summary?.details ?? null) : null };
    this.wasLastSummaryAccepted = applySummary(piece, summary) !== null;
    if (!this.wasLastSummaryAccepted) return;
    this.summary = summary;
    this.summaryIntervalIndex = piece.pastIntervals.length;
  }
}
