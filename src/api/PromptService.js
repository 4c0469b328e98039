export default class PromptService {
  constructor({baseUrl}) {
    this.baseUrl = baseUrl;
  }
}
