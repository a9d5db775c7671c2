/**
 * Notes which version of a route its driver's phone has. It needs no change, since only Live reads it, and a phone
 * still gets its route when the write fails, as on a full disk.
 */
export async function notePhoneVersion({ db, log }, { id, driverId, version, phoneVersion }, had = version) {
  // After a restore, a phone can have a version that the server no longer knows.
  const known = Number.isInteger(had) && had >= 0 && had <= version ? had : null;
  if (known === phoneVersion) return;
  await db
    .updateTable('routes')
    .set({ phoneVersion: known })
    .where('id', '=', id)
    .where('driverId', '=', driverId)
    .execute()
    .catch((error) => log.warn({ err: error }, "A phone's route version could not be noted"));
}
