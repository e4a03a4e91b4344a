import { type Certificate, MAX_LABEL_LENGTH } from '@chamberline/contract/certificates';
import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { fetchCertificate, findCertificate, postCertificate } from '../api/certificates';
import { readPickedFile } from '../device/file-storage';
import type { PickedFile } from '../device/file-types';
import { computeSha256 } from '../device/sha256';
import { queryClient } from '../query/query-client';
import type { QueryState } from '../query/query-state';
import { receipts } from '../stores/receipts';
import { showErrorToast } from '../toasts';

const POLL_INTERVAL_MS = 30_000;
const POLL_DURATION_MS = 10 * 60_000;

/** A file, or text that is hashed as its exact UTF-8 bytes. */
export type CertifiableData = PickedFile | string;

async function hashData(data: CertifiableData): Promise<string> {
  const bytes =
    typeof data === 'string' ? new TextEncoder().encode(data) : await readPickedFile(data);
  return computeSha256(bytes);
}

async function certifyHash(sha256: string, label: string): Promise<Certificate> {
  const certificate = await postCertificate({ sha256, label });
  await receipts.saveEntry({ ...certificate, label });
  queryClient.setQueryData(['certificate', certificate.id], certificate);
  return certificate;
}

export function useCertify(): UseMutationResult<
  Certificate,
  Error,
  { data: CertifiableData; label: string }
> {
  return useMutation({
    mutationFn: async ({ data, label }) =>
      certifyHash(await hashData(data), label.slice(0, MAX_LABEL_LENGTH)),
  });
}

export function useResubmitCertificate(): UseMutationResult<Certificate, Error, Certificate> {
  return useMutation({
    mutationFn: ({ sha256, label }) => certifyHash(sha256, label),
    onError: showErrorToast,
  });
}

export function useVerify(): UseMutationResult<Certificate | null, Error, CertifiableData> {
  return useMutation({ mutationFn: async (data) => findCertificate(await hashData(data)) });
}

async function fetchCertificateAndUpdateReceipt(id: string): Promise<Certificate> {
  const certificate = await fetchCertificate(id);
  const receipt = receipts.findEntry(id);
  if (receipt) await receipts.saveEntry({ ...certificate, label: receipt.label });
  return certificate;
}

/** Polls a pending certificate while its screen is focused, for at most POLL_DURATION_MS. */
export function useCertificate(id: string): QueryState<Certificate> & { isPolling: boolean } {
  const receipt = receipts.useEntries().find((entry) => entry.id === id);
  const isFocused = useIsFocused();
  const [hasPollingExpired, setHasPollingExpired] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasPollingExpired(true), POLL_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  const isPolling = isFocused && !hasPollingExpired;
  const query = useQuery({
    queryKey: ['certificate', id],
    queryFn: () => fetchCertificateAndUpdateReceipt(id),
    enabled: isPolling,
    refetchInterval: ({ state }) =>
      (state.data ?? receipt)?.status === 'pending' && POLL_INTERVAL_MS,
  });
  return { ...query, data: receipt ?? query.data, isPolling };
}
