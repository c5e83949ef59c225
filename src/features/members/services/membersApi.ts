import type { Member, Schemas } from '../../../shared/api/types';
import { serverApi } from '../../../store/serverApi';

export const { useInviteMemberMutation, useUpdateMemberMutation, useResendInvitationMutation } =
  serverApi.injectEndpoints({
    endpoints: (build) => ({
      inviteMember: build.mutation<Member, Schemas['InvitationInput']>({
        query: (data) => ({ method: 'POST', url: 'members', data }),
      }),
      updateMember: build.mutation<Member, { id: string } & Schemas['MemberChangesInput']>({
        query: ({ id, ...data }) => ({ method: 'PATCH', url: `members/${id}`, data }),
      }),
      resendInvitation: build.mutation<void, string>({
        query: (id) => ({ method: 'POST', url: `members/${id}/resend-invitation`, data: {} }),
      }),
    }),
  });
