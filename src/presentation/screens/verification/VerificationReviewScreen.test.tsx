import { screen } from '@testing-library/react-native';

import { MEMBER } from '../../../testing/fixtures';
import { pressControl } from '../../../testing/interactions';
import { renderApp } from '../../../testing/renderApp';

function createRequest(id, displayName, nextRequestId) {
  const createdAt = '2027-01-01T00:00:00Z';
  return { id, userId: `user-${id}`, displayName, status: 'pending', createdAt, nextRequestId };
}

it('asks before approving each request', async () => {
  const firstRequest = createRequest('1', 'Lena Okafor', '2');
  const { requests } = await renderApp({
    user: { ...MEMBER, role: 'staff' },
    screen: 'VerificationReview',
    params: { requestId: '1' },
    routes: {
      'GET /staff/verification-requests/1': firstRequest,
      'GET /staff/verification-requests/2': createRequest('2', 'Priya Nair', null),
      'POST /verification-requests/1/decide': { ...firstRequest, status: 'approved' },
    },
  });
  await pressControl('Approve');
  await pressControl('Approve member');

  await pressControl('Approve');

  expect(screen.getByText('Approve Priya Nair?')).toBeOnTheScreen();
  expect(requests.filter(({ route }) => route.endsWith('/decide'))).toHaveLength(1);
});
