import { useQuery } from '@tanstack/react-query';

import { updateDraft, useDraftStore } from './useDraftStore';
import { useServices } from './useServices';
import { AppError } from '../libs/errors';
import { createProject, fetchProject, uploadPhoto } from '../network/projects';

export const PROJECTS_KEY = ['projects'];

const ANALYSIS_POLL_INTERVAL_MS = 1500;

async function findProject(projectId) {
  try {
    return await fetchProject(projectId);
  } catch (error) {
    if (error.code === 'project_not_found') return null;
    throw error;
  }
}

async function uploadProject(fileName, photoFiles) {
  try {
    return await createProject(await uploadPhoto(await photoFiles.createUploadPart(fileName)));
  } catch (error) {
    const isRejected = error.status >= 400 && error.status < 500;
    throw isRejected ? error : new AppError('upload_failed', { cause: error });
  }
}

async function ensureProject(photo, photoFiles) {
  const { projectId } = useDraftStore.getState();
  const existingProject = projectId && (await findProject(projectId));
  if (existingProject) return existingProject;
  if (!photo.fileName) throw new AppError('photo_deleted');

  const project = await uploadProject(photo.fileName, photoFiles);
  const isPhotoCurrent = useDraftStore.getState().photo?.fileName === photo.fileName;
  if (isPhotoCurrent) updateDraft({ projectId: project.id });
  return project;
}

/**
 * The server's project for the draft's photo. The photo is uploaded in the background on first
 * use, and again if the server has purged it. All steps share one request.
 */
export function useDraftProject() {
  const { photoFiles } = useServices();
  const photo = useDraftStore((draft) => draft.photo);

  return useQuery({
    queryKey: [...PROJECTS_KEY, 'draft', photo],
    queryFn: () => ensureProject(photo, photoFiles),
    enabled: photo !== null,
    staleTime: 0,
    retryOnMount: false,
    refetchInterval: ({ state }) =>
      state.status === 'success' && state.data.analysisStatus === 'pending'
        ? ANALYSIS_POLL_INTERVAL_MS
        : false,
    meta: { isTransient: true }
  });
}
