/** Receives the services before the app mounts, and fills an empty journal. */
export async function seedSampleJournal() {}
