// Both tables are derived from a workout's splits and strokes, and can be rebuilt from them.
export const ANALYSIS_MIGRATION = `
  CREATE TABLE bestEfforts (
    workoutKey INTEGER NOT NULL REFERENCES workouts ON DELETE CASCADE,
    "key" TEXT NOT NULL,
    value REAL NOT NULL,
    scope TEXT NOT NULL,
    speed REAL NOT NULL,
    achievedAt INTEGER NOT NULL,
    PRIMARY KEY (workoutKey, "key")
  ) WITHOUT ROWID;

  -- The first entry of each key is the personal best.
  CREATE INDEX bestEffortsByRank ON bestEfforts ("key", speed DESC, achievedAt, workoutKey);
  CREATE INDEX wholeWorkoutEfforts ON bestEfforts ("key", scope) WHERE scope = 'workout';

  CREATE TABLE workoutAnalyses (
    workoutKey INTEGER PRIMARY KEY REFERENCES workouts ON DELETE CASCADE,
    analysis TEXT NOT NULL
  );
`;
