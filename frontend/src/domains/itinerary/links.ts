import type { ChatContext } from '@shelf-audit/core';
import { router } from 'expo-router';

export function openCamera(visitId: string, planogramId: string, retakeOf?: string | null): void {
  router.push({
    pathname: '/camera',
    params: { visitId, planogramId, ...(retakeOf && { retakeOf }) },
  });
}

export function openAssistant(contextType: ChatContext['contextType'], contextId: string): void {
  router.push({ pathname: '/assistant', params: { contextType, contextId } });
}
