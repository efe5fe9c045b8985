import auth from './en/auth.json'
import bag from './en/bag.json'
import card from './en/card.json'
import checkout from './en/checkout.json'
import common from './en/common.json'
import gift from './en/gift.json'
import history from './en/history.json'
import home from './en/home.json'
import invite from './en/invite.json'
import item from './en/item.json'
import location from './en/location.json'
import menu from './en/menu.json'
import profile from './en/profile.json'
import rewards from './en/rewards.json'
import tracking from './en/tracking.json'

export const englishStrings = {
  auth,
  bag,
  card,
  checkout,
  common,
  gift,
  history,
  home,
  invite,
  item,
  location,
  menu,
  profile,
  rewards,
  tracking,
}
