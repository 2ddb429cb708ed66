import { z } from 'zod';
import { MAX_PHOTO_COUNT, type Boat } from '../domain/boat';
import { createMediaPath, getMediaExtension, MAX_MEDIA_SIZE_BYTES } from '../domain/media';
import { appendPhoto, removePhoto } from './boats';
import type { Adapters } from './device/Adapters';
import type { LocalFile } from './device/LocalFile';
import { logError } from './errors';
import { ObservableValue } from './ObservableValue';
import type { Session } from './session/Session';
import type { JsonStorage } from './storage/JsonStorage';

const storedUploadSchema = z.object({
  /** Also the file id in the media path, so a repeated upload replaces its own file. */
  id: z.string(),
  boatId: z.string(),
  sequenceNumber: z.number(),
  contentType: z.string(),
  sizeBytes: z.number(),
});
type StoredUpload = z.infer<typeof storedUploadSchema>;

export interface PhotoUpload extends StoredUpload {
  uri: string;
  status: 'waiting' | 'uploading' | 'failed';
}

/** iOS displays a local image only if its name has an extension. */
function getFileName(upload: StoredUpload): string {
  return `${upload.id}.${getMediaExtension(upload.contentType)}`;
}

/** Keeps each photo on the phone until it is uploaded, and only then adds its URL to the boat. */
export class PhotoUploadQueue {
  readonly uploads = new ObservableValue<readonly PhotoUpload[]>([]);
  private readonly storage: JsonStorage;
  private subscriptions: (() => void)[] = [];
  private isRunning = false;
  private isSending = false;

  constructor(
    private readonly session: Session,
    private readonly adapters: Pick<Adapters, 'fileStore' | 'mediaStore'>,
  ) {
    this.storage = session.storage.createScope('photoUploads');
  }

  async start(): Promise<void> {
    const { connectionStatus, store } = this.session.sync;
    this.isRunning = true;
    this.subscriptions = [
      connectionStatus.subscribe(() => this.retryFailedUploads()),
      store.subscribe(() => void this.sendUploads()),
    ];
    await this.hydrate();
    void this.sendUploads();
  }

  stop(): void {
    this.isRunning = false;
    this.subscriptions.forEach(unsubscribe => unsubscribe());
  }

  /** Returns how many more photos the boat can take, counting those that await upload. */
  getRemainingCapacity(boatId: string): number {
    const uploadCount = this.uploads.getValue().filter(upload => upload.boatId === boatId).length;
    const photoCount = this.findBoat(boatId)?.photos.length ?? 0;
    return Math.max(0, MAX_PHOTO_COUNT - photoCount - uploadCount);
  }

  /** Queues the files that fit the limits, and counts those that do not. */
  async addPhotos(boatId: string, files: LocalFile[]) {
    const validFiles = files.filter(file => file.sizeBytes <= MAX_MEDIA_SIZE_BYTES);
    const acceptedFiles = validFiles.slice(0, this.getRemainingCapacity(boatId));
    for (const file of acceptedFiles) await this.appendUpload(boatId, file);
    return {
      oversizedCount: files.length - validFiles.length,
      excessCount: validFiles.length - acceptedFiles.length,
    };
  }

  retryFailedUploads(): void {
    for (const upload of this.uploads.getValue()) {
      if (upload.status === 'failed') this.setStatus(upload.id, 'waiting');
    }
    void this.sendUploads();
  }

  /** Also removes the photo from the boat, if its upload finished while the user was deciding. */
  async cancelUpload(upload: PhotoUpload): Promise<void> {
    await this.removeUpload(upload);
    const boat = this.findBoat(upload.boatId);
    const photo = boat?.photos.find(({ url }) => url.endsWith(`/${getFileName(upload)}`));
    if (boat && photo) await removePhoto(this.session, boat, photo.url);
  }

  private async removeUpload(upload: PhotoUpload): Promise<void> {
    this.publish(this.uploads.getValue().filter(({ id }) => id !== upload.id));
    await this.storage.remove(upload.id);
    await this.adapters.fileStore.removeRetainedFile(getFileName(upload));
  }

  private async hydrate(): Promise<void> {
    const uploads: PhotoUpload[] = [];
    for (const [id, upload] of await this.storage.readAll(storedUploadSchema)) {
      const uri = upload && (await this.adapters.fileStore.findRetainedFile(getFileName(upload)));
      if (upload && uri) uploads.push({ ...upload, uri, status: 'waiting' });
      else await this.storage.remove(id);
    }
    this.publish(uploads);
  }

  private async appendUpload(boatId: string, file: LocalFile): Promise<void> {
    const upload: StoredUpload = {
      id: this.session.sync.createId(),
      boatId,
      sequenceNumber: (this.uploads.getValue().at(-1)?.sequenceNumber ?? 0) + 1,
      contentType: file.contentType,
      sizeBytes: file.sizeBytes,
    };
    const uri = await this.adapters.fileStore.retainFile(file, getFileName(upload));
    await this.storage.write({ [upload.id]: upload });
    this.publish([...this.uploads.getValue(), { ...upload, uri, status: 'waiting' }]);
    void this.sendUploads();
  }

  private findBoat(boatId: string): Boat | undefined {
    return this.session.sync.store.getRecords('boats').get(boatId);
  }

  private findNextSendable(): PhotoUpload | undefined {
    const { connectionStatus, store } = this.session.sync;
    if (!this.isRunning || connectionStatus.getValue() !== 'connected') return undefined;
    return this.uploads.getValue().find(({ status, boatId }) => {
      // The server signs an upload only for a boat that it has stored.
      const isCreatePending = this.findBoat(boatId) && !store.getCache('boats').records.has(boatId);
      return status === 'waiting' && !isCreatePending;
    });
  }

  /** Sends one file at a time, which keeps the order in which they were picked. */
  private async sendUploads(): Promise<void> {
    if (this.isSending) return;
    this.isSending = true;
    for (let upload = this.findNextSendable(); upload; upload = this.findNextSendable()) {
      try {
        await this.sendUpload(upload);
      } catch (error) {
        logError(`Uploading photo ${upload.id}`, error);
        this.setStatus(upload.id, 'failed');
      }
    }
    this.isSending = false;
  }

  private isBoatFull(boatId: string): boolean {
    return (this.findBoat(boatId)?.photos.length ?? 0) >= MAX_PHOTO_COUNT;
  }

  private async sendUpload(upload: PhotoUpload): Promise<void> {
    const { id, boatId } = upload;
    const { mediaStore } = this.adapters;
    if (!this.findBoat(boatId)) return this.removeUpload(upload);
    if (this.isBoatFull(boatId)) return this.setStatus(id, 'failed');

    this.setStatus(id, 'uploading');
    const path = createMediaPath(
      this.session.workgroupId,
      `boats/${boatId}`,
      id,
      getMediaExtension(upload.contentType),
    );
    const url = await mediaStore.upload({ ...upload, name: getFileName(upload) }, path);
    if (!this.isRunning) return;

    // During the transfer, the user can remove the photo, and anyone can fill or delete the boat.
    const boat = this.findBoat(boatId);
    const isQueued = this.uploads.getValue().some(other => other.id === id);
    if (!boat || !isQueued || this.isBoatFull(boatId)) {
      this.setStatus(id, 'waiting');
      return mediaStore.remove(url);
    }
    await appendPhoto(this.session, boat, url);
    await this.removeUpload(upload);
  }

  private setStatus(id: string, status: PhotoUpload['status']): void {
    this.publish(
      this.uploads.getValue().map(upload => (upload.id === id ? { ...upload, status } : upload)),
    );
  }

  private publish(uploads: PhotoUpload[]): void {
    this.uploads.setValue(uploads.sort((a, b) => a.sequenceNumber - b.sequenceNumber));
  }
}
