export {
  createBackup,
  MAX_BACKUP_SIZE_BYTES,
  type Backup,
  type BackupContent,
} from './backupFormat';
export * from './parseBackup';
export * from './planImport';
