import { getSuccessBody } from '../../support/test-cafe'

export async function updateItem(cafe, itemName, changes) {
  const item = await cafe.findItem(itemName)
  getSuccessBody(await cafe.owner.patch(`/staff/items/${item.id}`, changes))
}

export async function updateLocation(cafe, changes, locationName?) {
  const location = await cafe.findLocation(locationName)
  getSuccessBody(
    await cafe.owner.patch(`/staff/locations/${location.id}`, changes),
  )
}

/** Marks the item, or else its option `optionName`, sold out at Alder Street. */
export async function markSoldOut(cafe, itemName, optionName?) {
  const location = await cafe.findLocation()
  const item = await cafe.findItem(itemName)
  const option = item.groups
    .flatMap(({ options }) => options)
    .find(({ name }) => name === optionName)
  const path = optionName ? `options/${option.id}` : `items/${item.id}`
  getSuccessBody(
    await cafe.owner.put(`/staff/locations/${location.id}/${path}`, {
      available: false,
    }),
  )
}

export async function setDrinkRewardCost(cafe, costCoins) {
  const { body: rewards } = await cafe.guest.get('/rewards')
  const reward = rewards.find(({ rewardClass }) => rewardClass === 'drink')
  getSuccessBody(
    await cafe.owner.put(`/staff/rewards/${reward.id}`, { costCoins }),
  )
}

/** The names of the items at Alder Street that a reward covers. */
async function listRewardItemNames(cafe, rewardClass) {
  const location = await cafe.findLocation()
  const { body: menu } = await cafe.guest.get(`/menu?locationId=${location.id}`)
  return menu.items
    .filter((item) => item.rewardClass === rewardClass)
    .map(({ name }) => name)
}

export async function markRewardItemsSoldOut(cafe, rewardClass) {
  for (const name of await listRewardItemNames(cafe, rewardClass)) {
    await markSoldOut(cafe, name)
  }
}

/** Leaves the reward's items served at Canal Yard only. */
export async function moveRewardItems(cafe, rewardClass) {
  const location = await cafe.findLocation('Canal Yard')
  for (const name of await listRewardItemNames(cafe, rewardClass)) {
    await updateItem(cafe, name, { locationIds: [location.id] })
  }
}

export async function archiveLocation(cafe, locationName) {
  const location = await cafe.findLocation(locationName)
  getSuccessBody(await cafe.owner.delete(`/staff/locations/${location.id}`))
}
