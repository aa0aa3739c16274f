// The browser preview. `?api=fake` uses the in-memory API, and `?api=<url>` another server.
import "./preview.css"
import axios, { type AxiosInstance } from "axios"
import { registerRootComponent } from "expo"
import { createElement } from "react"

import { App } from "@/app"

import { createBrowserServices } from "./browser"
import { createFakeApi } from "./fakeApi"

function createPreviewHttpClient(): AxiosInstance {
  const api = new URLSearchParams(location.search).get("api") ?? "http://localhost:8000"
  if (api !== "fake") return axios.create({ baseURL: api })
  return createFakeApi({ onCode: (code) => console.info(`Sign-in code: ${code}`) }).httpClient
}

const services = createBrowserServices(createPreviewHttpClient())

registerRootComponent(() => createElement(App, { services }))
