export { createBackup, MAX_BACKUP_SIZE_BYTES, type BackupContent } from './backupFormat';
export * from './parseBackup';
export * from './planImport';
