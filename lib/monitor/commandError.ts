/**
 * - `notConnected`: there is no link, or it was lost during the command.
 * - `timeout`: the monitor did not respond.
 * - `refused`: the monitor rejected the command, or acknowledged it without acting on it.
 */
export type CommandFailureReason = 'notConnected' | 'timeout' | 'refused';

export class MonitorCommandError extends Error {
  override name = 'MonitorCommandError';
  readonly reason: CommandFailureReason;

  constructor(reason: CommandFailureReason, message: string) {
    super(message);
    this.reason = reason;
  }
}
