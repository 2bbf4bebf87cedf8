// No foreign key: a piece's metres stay accounted for after its workout has been deleted.
export const RECORDING_MIGRATION = `
  CREATE TABLE recordingCheckpoints (
    monitorId TEXT PRIMARY KEY,
    checkpoint TEXT NOT NULL
  ) WITHOUT ROWID;
`;
