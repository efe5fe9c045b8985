import autoprefixer from 'autoprefixer'
import tailwindcss from 'tailwindcss'

export default {
  plugins: [
    tailwindcss(`${import.meta.dirname}/tailwind.config.ts`),
    autoprefixer(),
  ],
}
