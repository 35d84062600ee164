import { type FormPhoto, isPhotoFile } from '../../domain/photos';
import { useServices } from '../../services/ServicesContext';

/** Returns a function that deletes the phone's files of a submitted or discarded form. */
export function useDeletePhotoFiles(): (photos: FormPhoto[]) => Promise<unknown> {
  const { photoStore } = useServices();
  return photos =>
    Promise.allSettled(photos.filter(isPhotoFile).map(file => photoStore.deletePhoto(file)));
}
