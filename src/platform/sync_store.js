import {Platform} from 'react-native';
import {createCloudKitSyncStore} from './sync/cloud_kit_sync_store';
import {createDriveSyncStore} from './sync/drive_sync_store';

/** Returns the SyncStore (docs/sync.md) of the platform's personal cloud. */
export function createSyncStore() {
  return Platform.OS === 'ios'
    ? createCloudKitSyncStore()
    : createDriveSyncStore();
}
