import { encodeFitFile } from '@/lib/export/fitFile';
import { createMultipartBody, type HttpBody } from '@/lib/sync/httpBody';
import type { WorkoutRecord } from '@/types/workout';
import { formatDistance } from '@/utils/format';
import { formatWorkoutTitle } from '@/utils/formatWorkout';

/** The body of `POST /uploads`. */
export function createUploadBody(record: WorkoutRecord, boundary: string): HttpBody {
  const { workout } = record;
  const title =
    workout.type === 'justRow' ? formatDistance(workout.distanceM) : formatWorkoutTitle(workout);
  const fields = {
    data_type: 'fit',
    sport_type: 'Rowing',
    trainer: '1',
    name: `${title} row`,
    description: workout.note,
    external_id: workout.id,
  };
  const fieldParts = Object.entries(fields).map(([name, content]) => ({
    headers: { 'Content-Disposition': `form-data; name="${name}"` },
    content,
  }));
  const filePart = {
    headers: {
      'Content-Disposition': 'form-data; name="file"; filename="workout.fit"',
      'Content-Type': 'application/octet-stream',
    },
    content: encodeFitFile(record),
  };
  return createMultipartBody('form-data', boundary, [...fieldParts, filePart]);
}
