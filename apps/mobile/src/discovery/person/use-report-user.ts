import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { reportUserEndpoint, type ReportDetails } from '@wardroom/contracts/discovery';
import { useShowToast } from '@wardroom/design';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/context';

type NewReport = ReportDetails & { reportedId: string };

export function useReportUser(): UseMutationResult<void, Error, NewReport> {
  const { t } = useTranslation();
  const { api } = useServices();
  const showToast = useShowToast();
  return useMutation({
    mutationFn: (body: NewReport) => api.request(reportUserEndpoint, { body }),
    onSuccess: () => showToast(t('discovery.report.done')),
  });
}
