import react from '@vitejs/plugin-react'
import { defineConfig } from 'vite'

const apiOrigin = `http://127.0.0.1:${process.env.PORT ?? 4000}`

export default defineConfig({
  base: '/backoffice/',
  plugins: [react()],
  build: {
    sourcemap: true,
    rolldownOptions: {
      output: {
        // React changes less often than the pages, so it stays cached.
        codeSplitting: {
          groups: [
            {
              name: 'react',
              test: /node_modules[\\/]react(-dom|-router)?[\\/]/,
            },
          ],
        },
      },
    },
  },
  server: {
    port: 5173,
    strictPort: true,
    // As in production, every path outside `base` belongs to the API.
    proxy: { '^/(?!backoffice|$)': { target: apiOrigin, ws: true } },
  },
})
