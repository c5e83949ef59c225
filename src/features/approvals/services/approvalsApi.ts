import { serverApi } from '../../../store/serverApi';

export const { useSendReminderMutation } = serverApi.injectEndpoints({
  endpoints: (build) => ({
    sendReminder: build.mutation<void, string>({
      query: (visitId) => ({ method: 'POST', url: `visits/${visitId}/reminders` }),
    }),
  }),
});
