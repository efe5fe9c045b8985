import { Share } from 'react-native'

import { shareSheet } from '@/device/share-sheet'

test('passes the text as the message', async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: 'dismissedAction' })
  await shareSheet.shareText('Join me https://cafe.example/invite/ABCD2345')
  expect(share).toHaveBeenCalledWith({
    message: 'Join me https://cafe.example/invite/ABCD2345',
  })
})
