// Values of the PM5 protocol. Newer firmware can send values that are not listed.

export enum MonitorWorkoutType {
  JustRow = 0,
  JustRowWithSplits = 1,
  Distance = 2,
  DistanceWithSplits = 3,
  Time = 4,
  TimeWithSplits = 5,
  TimeIntervals = 6,
  DistanceIntervals = 7,
  VariableIntervals = 8,
  VariableIntervalsWithUndefinedRest = 9,
  Calories = 10,
  WattMinutes = 11,
  CalorieIntervals = 12,
  WattMinuteIntervals = 13,
}

export enum WorkoutState {
  Waiting = 0,
  Rowing = 1,
  CountdownPause = 2,
  Rest = 3,
  TimeInterval = 4,
  DistanceInterval = 5,
  RestToTimeInterval = 6,
  RestToDistanceInterval = 7,
  TimeIntervalToRest = 8,
  DistanceIntervalToRest = 9,
  End = 10,
  Terminate = 11,
  Logged = 12,
  Rearm = 13,
}

export enum StrokeState {
  AwaitingMinimumSpeed = 0,
  AwaitingAcceleration = 1,
  Drive = 2,
  Dwell = 3,
  Recovery = 4,
}

export enum IntervalType {
  Time = 0,
  Distance = 1,
  Rest = 2,
  TimeWithUndefinedRest = 3,
  DistanceWithUndefinedRest = 4,
  Calories = 6,
  None = 255,
}

export enum DurationType {
  Time = 0x00,
  Distance = 0x80,
}
