import { useEffect } from 'react';
import { useOpenProject } from '../../../context/workspace';
import { foldInSteps } from '../../../core/projects/assetQuery';
import { nextTurn } from '../../../services/transfer/nextTurn';
import { pacedCheckpoint } from '../../../services/transfer/pacing';

/** Uses the time before the first letter of a search, which would otherwise wait for every asset's texts. */
export function useFoldedTexts(): void {
  const { assets } = useOpenProject();
  useEffect(() => void nextTurn().then(() => foldInSteps(assets, pacedCheckpoint())), [assets]);
}
