import { fireEvent, screen } from '@testing-library/react-native';

import { MEMBER } from '../../../testing/fixtures';
import { advanceTime, renderApp } from '../../../testing/renderApp';

function createRequest(id, displayName, nextRequestId) {
  const createdAt = '2027-01-01T00:00:00Z';
  return { id, userId: `user-${id}`, displayName, status: 'pending', createdAt, nextRequestId };
}

it('does not approve the next request on a double tap', async () => {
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
  await advanceTime(1000);

  for (let tapIndex = 0; tapIndex < 2; tapIndex += 1) {
    fireEvent.press(screen.getByRole('button', { name: 'Approve' }));
    await advanceTime(100);
    await advanceTime(100);
  }

  expect(screen.getByText('Priya Nair')).toBeOnTheScreen();
  expect(requests.filter(({ route }) => route.endsWith('/decide'))).toHaveLength(1);
});
